import { useTranslation } from 'react-i18next';
import { engine } from '../../stores/engine';
import { confirm } from '../../stores/messages/dialog';
import { showError } from '../../stores/messages/toast';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

/** Offers the `count` ops of the driver's earlier account, which the server has lost. */
export function StrandedWork({ count }) {
  const { t } = useTranslation();

  async function discard() {
    const question = { title: t('sync.stranded.discardTitle'), destructive: true };
    if (await confirm({ ...question, confirmTitle: t('sync.discard.action') })) {
      await engine.discardStrandedWork();
    }
  }

  return (
    <Card>
      <Text role="heading" aria-level={2} variant="strong">
        {t('sync.stranded.title')}
      </Text>
      <Text>{t('sync.stranded.message', { count })}</Text>
      <ButtonRow>
        <Button
          compact
          title={t('sync.stranded.send')}
          onPress={() => engine.adoptStrandedWork().catch(showError)}
        />
        <Button
          compact
          variant="outline"
          title={t('sync.discard.action')}
          onPress={() => discard().catch(showError)}
        />
      </ButtonRow>
    </Card>
  );
}
