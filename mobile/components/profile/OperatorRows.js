import { useQuery } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { showError } from '../../stores/messages/toast';
import { fetchOperator, useOperator } from '../../stores/operator';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { RowGroup } from './RowGroup';

const WEB_PAGE = /^https?:\/\/\S+$/;
const MAILBOX = /^[^\s@:]+@[^\s@]+$/;

function linkTo(text) {
  if (WEB_PAGE.test(text)) return text;
  return MAILBOX.test(text) ? `mailto:${encodeURIComponent(text).replace('%40', '@')}` : null;
}

function Entry({ title, text }) {
  const link = linkTo(text);
  if (!link) return <Text selectable>{`${title}: ${text}`}</Text>;
  return (
    <Row role="link" title={title} detail={text} onPress={() => openURL(link).catch(showError)} />
  );
}

/** Who runs the server, as far as they have said. */
export function OperatorRows() {
  const { t } = useTranslation();
  useQuery({ queryKey: ['operator'], queryFn: fetchOperator });
  const { contact, privacyUrl } = useOperator();
  if (!contact && !privacyUrl) return null;
  return (
    <RowGroup title={t('profile.about.operatorTitle')}>
      {Boolean(contact) && <Entry title={t('profile.about.contact')} text={contact} />}
      {Boolean(privacyUrl) && <Entry title={t('profile.about.privacyPage')} text={privacyUrl} />}
    </RowGroup>
  );
}
