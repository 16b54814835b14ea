import {useNavigation} from '@react-navigation/native';
import {limits} from '@turnout/contract';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/content/Card';
import {Notice} from '../../../components/feedback/Notice';
import {SwitchRow} from '../../../components/forms/SwitchRow';
import {LockIcon} from '../../../components/icons/icons';
import {categoryLooks} from '../../../components/icons/looks';
import {StackScreen} from '../../../components/layout/StackScreen';
import {problemText} from '../../../utils/problemText';
import {DraftGuard} from '../../shared/DraftGuard';
import {FormTextField} from '../../shared/FormTextField';
import {CategoryField} from './CategoryField';
import {DurationField} from './DurationField';
import {FormFooter} from './FormFooter';
import {SpotsRow} from './SpotsRow';
import {StartField} from './StartField';
import type {EventForm} from './useEventForm';

interface EventFormScreenProps {
  state: EventForm;
  title: string;
  submitLabel: string;
  /** Time, duration and category can no longer change. */
  frozen?: boolean;
  /** Goes above the fields. */
  intro?: ReactNode;
  /** Further rows for the card of options. */
  options?: ReactNode;
  /** Goes above the button while all is well. */
  note?: ReactNode;
}

export function EventFormScreen({
  state,
  title,
  submitLabel,
  frozen = false,
  intro,
  options,
  note,
}: EventFormScreenProps): ReactElement {
  const {t} = useTranslation();
  const {goBack} = useNavigation();
  const {form, values, change, errorOf} = state;

  return (
    <StackScreen
      title={title}
      glow={categoryLooks[values.category].fill}
      onBack={goBack}
      footer={<FormFooter state={state} label={submitLabel} note={note} />}>
      {intro}
      <View>
        <FormTextField
          control={form.control}
          name="title"
          label={t('hosting.form.title')}
          placeholder={t('hosting.form.titlePlaceholder')}
          error={errorOf('title')}
          limit={limits.title.max}
          autoFocus={values.title === '' && !intro}
          enterKeyHint="done"
        />
        {frozen && (
          <Notice
            message={problemText({code: 'schedule_frozen'})}
            className="mb-2"
          />
        )}
        <CategoryField state={state} disabled={frozen} />
        <StartField state={state} disabled={frozen} />
        <DurationField state={state} disabled={frozen} />
      </View>
      <Card padding="rows">
        <SpotsRow state={state} />
        {options}
        {values.hostClubId === null && (
          <SwitchRow
            icon={LockIcon}
            title={t('event.inviteOnly')}
            subtitle={t('hosting.form.inviteOnlyHint')}
            value={values.inviteOnly}
            onChange={inviteOnly => change({inviteOnly})}
          />
        )}
      </Card>
      <FormTextField
        control={form.control}
        name="description"
        label={t('hosting.form.description')}
        placeholder={t('hosting.form.descriptionPlaceholder')}
        error={errorOf('description')}
        limit={limits.description.max}
        multiline
      />
      <DraftGuard active={state.hasUnsavedChanges} />
    </StackScreen>
  );
}
