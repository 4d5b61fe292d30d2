import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { daysFrom, type DayRange } from '@miplan/domain/days';
import { SHOPPING_SPANS, type AisleLines, type ShoppingSpan } from '@miplan/domain/groceries';
import { BarMeter } from '@/components/ui/BarMeter';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Segments } from '@/components/ui/Segments';
import { TabPage } from '@/components/ui/TabPage';
import { Text } from '@/components/ui/Text';
import { refreshRecords } from '@/hooks/actions';
import { useDrawnRows } from '@/hooks/useDrawnRows';
import { shareGroceries, shoppingSpan, useGroceries, useStock } from '@/hooks/useGroceries';
import { fullDay } from '@/i18n/format';
import { shoppingDaysText } from '@/i18n/groceryText';
import { space, useLargeText } from '@/theme';
import { GroceryRow } from './GroceryRow';

const ROWS_ON_A_SCREEN = 9;

interface ListProps {
  range: DayRange;
  aisles: AisleLines[];
}

function ShareButton({ range, aisles }: ListProps) {
  const { t } = useTranslation('grocery');
  const stock = useStock();
  const share = {
    label: t('share'),
    icon: 'share-outline',
    onPress: () => shareGroceries(range, aisles, stock),
  } as const;
  // A large word would leave the title no room.
  const isTextLarge = useLargeText();
  return isTextLarge ? <IconButton {...share} variant="filled" /> : <Button {...share} compact />;
}

function HomeTally({ aisles }: Pick<ListProps, 'aisles'>) {
  const { t } = useTranslation('grocery');
  const stock = useStock();
  const lines = aisles.flatMap((group) => group.lines);
  const ticked = lines.filter((line) => stock(line).ticked).length;
  return (
    <View style={styles.tally}>
      <View style={styles.captions}>
        <Text variant="caption" tone="muted">
          {t('hint')}
        </Text>
        <Text variant="label" tone="spruce" tabular>
          {t('atHome', { ticked, total: lines.length })}
        </Text>
      </View>
      <BarMeter label={t('atHomeMeter')} value={ticked / lines.length} />
    </View>
  );
}

function Aisles({ range, aisles }: ListProps) {
  const { t } = useTranslation('grocery');
  const lines = aisles.flatMap((group) => group.lines);
  const rows = useDrawnRows(lines, ROWS_ON_A_SCREEN);
  return rows.map((line, index) => (
    <Fragment key={line.key}>
      {line.aisle !== rows[index - 1]?.aisle && <SectionTitle title={t(`aisles.${line.aisle}`)} />}
      <GroceryRow line={line} range={range} />
    </Fragment>
  ));
}

export function GroceryList({ range, span }: { range: DayRange; span: ShoppingSpan }) {
  const { t } = useTranslation(['grocery', 'common']);
  const aisles = useGroceries(range);
  const hasLines = aisles.length > 0;
  return (
    <TabPage
      title={t('common:tabs.grocery')}
      subtitle={shoppingDaysText(range)}
      accessory={hasLines && <ShareButton range={range} aisles={aisles} />}
      onRefresh={refreshRecords}
    >
      <Segments
        label={t('span')}
        options={SHOPPING_SPANS.map((value) => ({ value, label: t('days', { count: value }) }))}
        value={span}
        onChange={shoppingSpan.set}
      />
      {daysFrom(range.from, range.to) + 1 < span && (
        <Text variant="caption" tone="muted">
          {t('planEnds', { day: fullDay(range.to) })}
        </Text>
      )}
      {hasLines ? (
        <>
          <HomeTally aisles={aisles} />
          <Aisles range={range} aisles={aisles} />
        </>
      ) : (
        <EmptyState drawing="basket" title={t('empty.noMeals.title')} text={t('empty.noMeals.text')} />
      )}
    </TabPage>
  );
}

const styles = StyleSheet.create({
  tally: { gap: 6, marginTop: space.xs },
  captions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
});
