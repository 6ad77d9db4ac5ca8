import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/Rows';
import { usePlanSummary } from '../usePlanSummary';

export function SubscriptionRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = usePlanSummary();
  return (
    <Row
      icon="star-outline"
      label={t('subscription.title')}
      detail={summary === null ? t('subscription.free') : summary}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
