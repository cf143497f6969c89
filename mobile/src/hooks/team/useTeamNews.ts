import { StackActions } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { describeTeamNews } from '@/lib/team/teamNews';
import { toastNews } from '@/lib/toast';
import { frontScreen, navigationRef } from '@/navigation/frontScreen';
import { useTeam } from './useTeam';

/** Counts the owner's news of the team, and announces what arrives while the app is open. */
export function useLiveTeamNews(): number {
  const news = useTeam().data?.news;
  const earlier = useRef(news);

  useEffect(() => {
    const known = earlier.current;
    earlier.current = news;
    const arrival = known && news?.find(({ id }) => !known.some((each) => each.id === id));
    // The Team screen shows people come and go by itself.
    if (!arrival || (arrival.kind !== 'owner' && frontScreen.getState().name === 'Team')) return;
    const { title, text } = describeTeamNews(arrival);
    toastNews(title, text, () =>
      navigationRef.dispatch(StackActions.popTo('StaffHome', { screen: 'OwnShop' })),
    );
  }, [news]);

  return news?.length ?? 0;
}
