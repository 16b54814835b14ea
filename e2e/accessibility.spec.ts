import {atEveryScene} from './scenes/everyScene';
import {violationsInBothThemes} from './support/accessibility';
import {expect} from './support/test';

atEveryScene('axe finds nothing in either theme', async ({page}, scene) => {
  expect.soft(await violationsInBothThemes(page), scene).toEqual([]);
});
