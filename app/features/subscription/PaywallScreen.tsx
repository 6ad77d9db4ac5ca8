import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Loading } from '@/components/Loading';
import { Notice } from '@/components/Notice';
import { RadioRow, Row, RowGroup } from '@/components/Rows';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import type { Plan } from '@/domain/records/entitlement';
import type { Billing } from '@/domain/subscription';
import { useFormat } from '@/hooks/useFormat';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { showFailure, tell } from '@/store/dialogs';
import type { ScreenProps } from '@/types/routes';
import { billing } from './services/billing';
import { usePlanSummary } from './usePlanSummary';

const BENEFITS = [
  ['reports', 'document-text-outline'],
  ['payroll', 'cash-outline'],
  ['sifter', 'images-outline'],
] as const;

type StoreCall = () => ReturnType<Billing['purchase' | 'restore']>;

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const currentPlan = usePlanSummary();
  const offers = useLiveQuery(['entitlement'], () => billing.getPlans());
  const [chosen, setChosen] = useState<Plan>('annual');
  const [waiting, setWaiting] = useState(false);
  const awaited = useRef<StoreCall>(null);

  function waitFor(call: StoreCall | null) {
    awaited.current = call;
    setWaiting(call !== null);
  }

  async function askStore(call: StoreCall) {
    if (awaited.current) return;
    waitFor(call);
    const answer = await call().catch((error: unknown) => ({ error }));
    // After Cancel, a late answer still sets the entitlement, but no longer moves the user.
    if (awaited.current !== call || !navigation.isFocused()) return;
    waitFor(null);
    if ('error' in answer) return showFailure(answer.error);
    if (!answer.ok)
      return tell({
        tone: 'wait',
        title: t(`subscription.${answer.refusal.kind}`),
        message: t('subscription.unchanged'),
      });
    showToast(t('subscription.unlocked'));
    navigation.goBack();
  }

  function termsOf({ plan, priceCents, trialDays }: NonNullable<typeof offers>[number]) {
    const price = t(`subscription.${plan}.price`, { price: format.money(priceCents) });
    return trialDays > 0 ? t('subscription.trial', { days: trialDays, price }) : price;
  }

  const chosenOffer = offers?.find(({ plan }) => plan === chosen);
  const footer = waiting ? (
    <>
      <Loading />
      <Button variant="secondary" label={t('common.cancel')} onPress={() => waitFor(null)} />
    </>
  ) : (
    <>
      {chosenOffer && (
        <Text variant="label" className="text-center">
          {termsOf(chosenOffer)}
        </Text>
      )}
      <Button
        label={t(chosenOffer?.trialDays ? 'subscription.startTrial' : 'subscription.subscribe')}
        disabled={!offers}
        onPress={() => askStore(() => billing.purchase(chosen))}
      />
      <Button
        variant="plain"
        label={t('subscription.restore')}
        onPress={() => askStore(() => billing.restore())}
      />
    </>
  );

  return (
    <Screen title={t('subscription.paywallTitle')} footer={footer}>
      {currentPlan ? <Notice tone="go" message={currentPlan} /> : null}
      {!billing.charges && <Notice tone="accent" message={t('subscription.nothingCharged')} />}
      <RowGroup title={t('subscription.onePrice')}>
        {BENEFITS.map(([benefit, icon]) => (
          <Row key={benefit} icon={icon} tone="accent" label={t(`subscription.benefits.${benefit}`)} />
        ))}
      </RowGroup>
      <View role="radiogroup" aria-label={t('subscription.plans')}>
        <RowGroup title={t('subscription.plans')}>
          {offers?.map((offer) => (
            <RadioRow
              key={offer.plan}
              label={t(`subscription.${offer.plan}.name`)}
              detail={termsOf(offer)}
              selected={offer === chosenOffer}
              onPress={() => setChosen(offer.plan)}
            />
          )) ?? <Loading />}
        </RowGroup>
      </View>
      <Text variant="small" color="muted" className="text-center">
        {t('subscription.alwaysFree')}
      </Text>
    </Screen>
  );
}
