import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useNews } from '../../hooks/useNews';
import { useOpenTab } from '../../hooks/useOpenTab';
import { showToast, withdrawOffer } from '../../stores/messages/toast';
import { openTab } from '../../stores/navigation/navigationRef';
import { isBadNews } from '../../utils/news/items';

const NOTICE_MS = 10_000;

const openProfile = () => openTab('Profile');

/** The app opens on the Map, so bad news is told there: once a launch, until it has been seen. */
export function NewsNotice() {
  const { t } = useTranslation();
  const news = useNews();
  const tab = useOpenTab();
  const toldUpTo = useRef(0);

  useEffect(() => {
    const untold = news.filter(
      (item) => isBadNews(item) && !item.seenAt && item.at > toldUpTo.current,
    );
    if (tab !== 'Map' || untold.length === 0) return;
    toldUpTo.current = Math.max(...untold.map(({ at }) => at));
    const isDispute = untold[0].kinds.includes('disputed');
    showToast(t(isDispute ? 'saved.news.disputeNotice' : 'saved.news.changeNotice'), {
      isError: isDispute,
      durationMs: NOTICE_MS,
      action: { title: t('saved.news.show'), onPress: openProfile },
    });
  }, [news, tab, t]);

  useEffect(() => () => withdrawOffer(openProfile), [tab]);

  return null;
}
