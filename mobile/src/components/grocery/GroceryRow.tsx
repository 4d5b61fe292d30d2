import { useState } from 'react';
import { View } from 'react-native';
import type { DayRange } from '@miplan/domain/days';
import { stockOf, type GroceryLine } from '@miplan/domain/groceries';
import { WHOLE } from '@miplan/domain/tables';
import { CheckRow } from '@/components/ui/CheckRow';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { tickLine } from '@/hooks/useGroceries';
import { useRow } from '@/hooks/useRecords';
import { i18n } from '@/i18n';
import { relativeDay, sentenceCase, slotName, weekdayAndNumber } from '@/i18n/format';
import { lineAmountText } from '@/i18n/groceryText';
import { quantityText } from '@/i18n/quantity';
import { corner, space, themedStyles } from '@/theme';

const t = i18n.getFixedT(null, 'grocery');

interface Props {
  line: GroceryLine;
  range: DayRange;
}

function MealsInNeed({ line, range }: Props) {
  const styles = useStyles();
  return (
    <View role="list" style={styles.needs}>
      {line.needs.map(({ meal, qty }) => (
        <View key={meal.id} role="listitem" accessible style={styles.need}>
          <View style={styles.meal}>
            <Text variant="label" numberOfLines={2}>
              {meal.chosen.title}
            </Text>
            <Text variant="caption" tone="muted">
              {t('need', {
                day: sentenceCase(relativeDay(meal.date, range.from, weekdayAndNumber)),
                slot: slotName(meal.prescribed.slot),
              })}
            </Text>
          </View>
          <Text variant="caption" tone="muted" tabular style={styles.amount}>
            {quantityText(qty, line.unit)}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface FaceProps {
  name: string;
  amount: string;
  ticked: boolean;
  onTick: (ticked: boolean) => void;
  expanded: boolean;
  onExpand: (expanded: boolean) => void;
}

/** Takes plain values: a log or a swap makes every line anew, and only the rows that differ are redrawn. */
function RowFace({ name, amount, ticked, onTick, expanded, onExpand }: FaceProps) {
  return (
    <CheckRow
      label={name}
      hint={amount}
      checked={ticked}
      onChange={onTick}
      strike
      accessory={
        <IconButton
          icon={expanded ? 'chevron-up' : 'chevron-down'}
          label={t('needs', { item: name })}
          aria-expanded={expanded}
          variant="bare"
          tone="muted"
          onPress={() => onExpand(!expanded)}
        />
      }
    />
  );
}

/** Reads its own tick, so that ticking redraws one row. */
export function GroceryRow({ line, range }: Props) {
  const { key, qty } = line;
  const [expanded, setExpanded] = useState(false);
  const check = useRow('groceryChecks', WHOLE, key);
  const tick = (ticked: boolean) => void tickLine({ key, qty }, range, ticked);
  const stock = stockOf(line, check, range.from);
  return (
    <>
      <RowFace
        name={sentenceCase(line.name)}
        amount={lineAmountText(line, stock)}
        ticked={stock.ticked}
        onTick={tick}
        expanded={expanded}
        onExpand={setExpanded}
      />
      {expanded && <MealsInNeed line={line} range={range} />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  needs: {
    gap: space.sm,
    marginTop: -space.sm,
    marginHorizontal: space.md,
    padding: space.md,
    borderBottomLeftRadius: corner.control,
    borderBottomRightRadius: corner.control,
    backgroundColor: colors.inset,
  },
  need: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  meal: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  amount: { maxWidth: '100%' },
}));
