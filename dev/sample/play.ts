import { DAY_MS, SIGN_IN, type Shop } from '@mendlane/domain';
import { addHours } from 'date-fns/addHours';
import { subDays } from 'date-fns/subDays';
import { signUp, type Person, type Profile, type Service } from '../accounts';
import { approveShop } from '../approval';
import { benchScene } from './bench';
import { resaleScene } from './device-history';
import { pastTradeScenes } from './past-trade';
import { CUSTOMERS, ownerProfile } from './people';
import { storyScenes } from './play-story';
import { fillShopPage } from './shop-page';
import { HOME_SHOP, SHOPS, UNAPPROVED_SHOP } from './shops';
import { STORIES } from './stories';
import { teamScenes } from './team';
import { walkInScenes } from './walk-ins';

interface Stage extends Service {
  databaseUrl: string;
  /** The server's clock, which playing sets. */
  clock: { now: Date };
}

const FOUNDED_DAYS_AGO = 400;

/** Makes the sample data through the API, so all of it has passed the rules that real data must. */
export async function playSample(stage: Stage): Promise<void> {
  const { clock } = stage;
  const today = clock.now;
  const sessions = new Map<string, { person: Person; lapsesAt: number }>();

  async function signedIn(profile: Profile) {
    const session = sessions.get(profile.email);
    if (session && clock.now.getTime() < session.lapsesAt) return session.person;
    const person = await signUp(stage, profile, profile.role === 'staff' ? 'Pixel 8' : 'iPhone 15');
    const lapsesAt = clock.now.getTime() + (SIGN_IN.idleSessionDays - 1) * DAY_MS;
    sessions.set(profile.email, { person, lapsesAt });
    return person;
  }

  const opened = new Map<string, { shop: Shop; owner: Profile }>();
  clock.now = subDays(today, FOUNDED_DAYS_AGO);
  for (const { details, owner: name } of SHOPS) {
    clock.now = addHours(clock.now, 2);
    const owner = ownerProfile(name, details.name);
    const shop = await (await signedIn(owner)).post<Shop>('/shops', details);
    await fillShopPage(await signedIn(owner), shop, opened.size);
    if (shop.name !== UNAPPROVED_SHOP) await approveShop(stage.databaseUrl, shop.id);
    opened.set(shop.name, { shop, owner });
  }

  const scenes = STORIES.flatMap((story) => {
    const business = opened.get(story.shop);
    if (!business) throw new Error(`No sample shop is called ${story.shop}.`);
    const cast = {
      customer: () => signedIn(CUSTOMERS[story.customer]),
      staff: () => signedIn(business.owner),
    };
    return storyScenes(story, business.shop, cast, today);
  });
  const home = opened.get(HOME_SHOP);
  if (home)
    scenes.push(...teamScenes(home, signedIn, today), ...walkInScenes(home, signedIn, today));
  if (home)
    scenes.push(...pastTradeScenes(home, signedIn, today), benchScene(home, signedIn, today));
  scenes.push(resaleScene(() => signedIn(CUSTOMERS.maya), today));
  for (const { at, play } of scenes.sort((a, b) => a.at.getTime() - b.at.getTime())) {
    clock.now = at;
    await play();
  }
}
