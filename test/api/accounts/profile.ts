import {outcome} from '../../support/Caller';
import type {Town} from '../../support/Town';

export function profile(town: Town) {
  const saveAsNewUser = async body =>
    (await town.signUp('')).call('updateMe', {body});

  test('others see the chosen name and avatar, and nothing private', async () => {
    const body = {displayName: 'Ana', avatarId: 5, homePostalCode: '60622'};
    const ana = await saveAsNewUser(body);
    const ben = await town.signUp('Ben');

    expect(await ben.on(ana, 'getPerson')).toEqual({
      id: ana.id,
      displayName: 'Ana',
      avatarId: 5,
      level: 1,
      gamesTogether: 0,
      trophies: [],
      blocked: false,
    });
  });

  test.each([
    ['  Ana   K ', 'Ana K'],
    ['Zoe\u0308', 'Zo\u00eb'],
    ['李明', '李明'],
    ['علی\u200cرضا', 'علی\u200cرضا'],
    ['<b>O\'Neil</b> "%_\\', '<b>O\'Neil</b> "%_\\'],
    [` ${'🏑'.repeat(30)} `, '🏑'.repeat(30)],
  ])('the name %j is kept as %j', async (displayName, kept) => {
    expect((await saveAsNewUser({displayName})).displayName).toBe(kept);
  });

  test.each([
    {displayName: ' A '},
    {displayName: '🏑'},
    {displayName: '🏑'.repeat(31)},
    {displayName: 'Ana\u0000'},
    {avatarId: 24},
    {avatarId: -1},
  ])('%j is refused beside its field', async body => {
    const {status, fields} = await saveAsNewUser(body).catch(error => error);
    expect([status, Object.keys(fields)]).toEqual([422, Object.keys(body)]);
  });

  test.each([
    ['60622', '60622', 41.9019],
    [' 606 22 ', '60622', 41.9019],
    ['60622-1234', '60622', 41.9019],
    ['606221234', '60622', 41.9019],
    ['02134', '02134', 42.3535],
  ])('the postal code %j is %s', async (typed, homePostalCode, homeLat) => {
    expect(await saveAsNewUser({homePostalCode: typed})).toMatchObject({
      homePostalCode,
      homeLat,
    });
  });

  test('an unknown postal code says so, and nothing is saved', async () => {
    const ana = await town.signUp('Ana');
    const body = {displayName: 'Anna', homePostalCode: '00000'};

    expect(await outcome(ana.call('updateMe', {body}))).toBe(
      '422 postal_code_unknown',
    );
    expect((await ana.call('getMe')).displayName).toBe('Ana');
  });

  test('a postal code can be looked up before it is saved', async () => {
    const ana = await town.signUp('Ana');
    const lookUp = code => ana.call('findPostalCode', {query: {code}});

    expect(await lookUp('60622-1234')).toMatchObject({
      match: {place: 'Chicago'},
    });
    expect(await lookUp('00000')).toEqual({match: null});
  });

  test('a change leaves other fields alone; an empty postal code clears the home', async () => {
    const ana = await town.signUp('Ana');
    const save = body => ana.call('updateMe', {body});
    const before = await save({homePostalCode: '60622'});

    expect(await save({})).toEqual(before);
    expect(await save({avatarId: 23})).toEqual({...before, avatarId: 23});
    expect(await save({homePostalCode: ' '})).toMatchObject({
      homePostalCode: null,
      homeLat: null,
      homeLng: null,
    });
  });
}
