import { type Entitlement, hasTutorAccess, type PlanStatus, sumCredits } from '@fretside/core';
import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { formatDayAndMonth } from '@/lib/formatDate';
import { useTopUpStore } from '@/stores/topUpStore';
import { accentColors, radii, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

const BUCKET_COLORS = {
  monthly: accentColors.tone,
  invite: accentColors.sounding,
  topup: accentColors.root,
};
const BUCKETS = ['monthly', 'invite', 'topup'] as const;

const STATUS_COLORS = {
  active: 'successText',
  grace: 'warningText',
  expired: 'secondaryText',
  none: 'secondaryText',
} as const;

function describePlan(t: TFunction, { status, renewsAt, willRenew, monthlyCredits }: Entitlement) {
  if (status !== 'active') return t(`settings.plan.${status}`);
  const date = renewsAt === null ? '' : formatDayAndMonth(renewsAt);
  return willRenew
    ? t('settings.plan.renews', { count: monthlyCredits, date })
    : t('settings.plan.ends', { date });
}

export function PlanSummary({ planStatus: { entitlement, balance } }: { planStatus: PlanStatus }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const openTopUp = useTopUpStore((state) => state.openTopUp);
  const creditCount = sumCredits(balance);
  const nonEmptyBuckets = BUCKETS.filter((bucket) => balance[bucket] > 0);
  const hasPlan = hasTutorAccess(entitlement);
  const spentCreditCount = hasPlan ? Math.max(0, entitlement.monthlyCredits - balance.monthly) : 0;

  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <Text variant="pageTitle" isTabular style={styles.balance}>
          {creditCount}
          <Text color="secondaryText" style={styles.unit}>
            {' '}
            {t('settings.plan.creditsUnit', { count: creditCount })}
          </Text>
        </Text>
        {hasPlan ? (
          <Button
            isCompact
            icon={Zap}
            label={t('settings.plan.topUp')}
            onPress={() => openTopUp('requested')}
          />
        ) : (
          <Button
            isCompact
            label={t('settings.plan.seePlans')}
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
      </View>
      <View style={[styles.meter, { backgroundColor: colors.fill }]}>
        {nonEmptyBuckets.map((bucket) => (
          <View
            key={bucket}
            style={{ flex: balance[bucket], backgroundColor: BUCKET_COLORS[bucket] }}
          />
        ))}
        <View style={{ flex: spentCreditCount }} />
      </View>
      {nonEmptyBuckets.length > 0 && (
        <View style={styles.legend}>
          {nonEmptyBuckets.map((bucket) => (
            <View key={bucket} style={styles.legendItem}>
              <View style={[styles.dot, { backgroundColor: BUCKET_COLORS[bucket] }]} />
              <Text variant="caption" color="secondaryText">
                {t(`settings.plan.buckets.${bucket}`, { count: balance[bucket] })}
              </Text>
            </View>
          ))}
        </View>
      )}
      <Text variant="callout" color="secondaryText">
        <Text variant="label" color={STATUS_COLORS[entitlement.status]}>
          {t(`settings.plan.statuses.${entitlement.status}`)}
        </Text>
        {' · '}
        {describePlan(t, entitlement)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 10, paddingVertical: spacing.card },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.small },
  balance: { flexGrow: 1 },
  unit: { letterSpacing: 0, lineHeight: 40 },
  meter: { height: 8, flexDirection: 'row', overflow: 'hidden', borderRadius: radii.round },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.card },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
