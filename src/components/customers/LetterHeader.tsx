import { useTranslation } from 'react-i18next';
import { SECTION_LETTERS } from '@/domain/customers/sortKey';
import { GUTTER, SPACE } from '@/theme/metrics';
import { Row } from '../Flex';
import { closeSheet, showSheet } from '../overlays/sheet';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface LetterChoiceProps {
  letter: string;
  /** The letters that have customers, in order. */
  usedLetters: readonly string[];
  onSelect(letter: string): void;
}

function LetterGrid({ letter, usedLetters, onSelect }: LetterChoiceProps) {
  return (
    <Row gap={SPACE.xs} justify="center" style={{ flexWrap: 'wrap' }}>
      {SECTION_LETTERS.map((gridLetter) => (
        <Pill
          key={gridLetter}
          label={gridLetter}
          variant={gridLetter === letter ? 'selected' : 'filled'}
          disabled={!usedLetters.includes(gridLetter)}
          style={{ minWidth: 46 }}
          onPress={() => {
            closeSheet();
            onSelect(gridLetter);
          }}
        >
          <Text variant="figureLarge">{gridLetter}</Text>
        </Pill>
      ))}
    </Row>
  );
}

/** Heads a section of the directory, and opens the alphabet with full-size targets, which the rail cannot offer. */
export function LetterHeader(props: LetterChoiceProps) {
  const { t } = useTranslation();
  const title = t('customers.directory.jump');
  return (
    <Touchable
      label={`${props.letter}, ${title}`}
      onPress={() => showSheet({ title, content: <LetterGrid {...props} /> })}
      style={{
        alignSelf: 'flex-start',
        justifyContent: 'flex-end',
        paddingHorizontal: GUTTER,
        paddingBottom: SPACE.xs,
      }}
    >
      <Text variant="figureLarge" color="accentText">
        {props.letter}
      </Text>
    </Touchable>
  );
}
