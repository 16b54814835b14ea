import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextLink} from '../buttons/TextLink';

interface FoldedRowsProps {
  shownAtFirst: number;
  children: ReactElement[];
}

/** The first rows of a group, with a link to the rest. */
export function FoldedRows({
  shownAtFirst,
  children,
}: FoldedRowsProps): ReactElement {
  const {t} = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  // The link takes as much room as one more row would.
  const isFolded = !showsAll && children.length > shownAtFirst + 1;

  return (
    <>
      {isFolded ? children.slice(0, shownAtFirst) : children}
      {isFolded && (
        <TextLink
          label={t('common.showAll', {count: children.length})}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}
