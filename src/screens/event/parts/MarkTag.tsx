import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Tag} from '../../../components/content/Tag';
import type {Fill} from '../../../theme/fills';
import type {Mark} from '../marks';

const markFills: Record<Mark, Fill> = {
  cancelled: 'dangerSoft',
  hosting: 'violetSoft',
  hosted: 'violetSoft',
  going: 'violetSoft',
  checkedIn: 'limeSoft',
  completed: 'limeSoft',
  waiting: 'yellowSoft',
  missed: 'hairline',
  ended: 'hairline',
};

export function MarkTag({mark}: {mark: Mark}): ReactElement {
  const {t} = useTranslation();
  return <Tag label={t(`event.standing.${mark}`)} fill={markFills[mark]} />;
}
