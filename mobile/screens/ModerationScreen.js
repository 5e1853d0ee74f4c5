import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CaseList } from '../components/moderation/CaseList';
import { DriverList } from '../components/moderation/DriverList';
import { ModeratorsOnly } from '../components/moderation/ModeratorsOnly';
import { Tabs } from '../components/ui/Tabs';

export function ModerationScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState('open');
  const titles = t('moderation.queue.tabs', { returnObjects: true });
  const tabs = <Tabs titles={titles} selected={tab} onSelect={setTab} />;
  return (
    <ModeratorsOnly title={t('moderation.queue.title')}>
      {tab === 'drivers' ? <DriverList tabs={tabs} /> : <CaseList state={tab} tabs={tabs} />}
    </ModeratorsOnly>
  );
}
