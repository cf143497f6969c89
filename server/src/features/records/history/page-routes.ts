import { dateInZone, isBlank, LIMITS } from '@mendlane/domain';
import * as z from 'zod';
import { clientNetwork } from '../../../http/client-network';
import { startErrorAnswer } from '../../../http/errors';
import { translatorFor } from '../../../http/language';
import { Refusal } from '../../../http/refusal';
import type { Reply, Routes } from '../../../http/types';
import { addPages, pageOptions, sendPage } from '../../../pages/serve';
import type { Services } from '../../../services';
import { readHistory } from './facts';
import { checkResult, endedPage, historyPage, type CheckResult } from './page';
import { spendSerialTry } from './serial-tries';
import { findLiveShare, sharePath, TOKEN_FORMAT } from './shares';

const PATH = sharePath(':token');
const params = z.object({ token: z.string() });
const body = z.object({ serial: z.string().optional() }).nullish();

async function sendHistory(services: Services, reply: Reply, token: string, serial?: string) {
  const { db, clock } = services;
  const [t, now] = [translatorFor(reply), clock()];
  const [share] = TOKEN_FORMAT.test(token) ? await findLiveShare(db, { token, now }) : [];
  if (!share) return sendPage(reply.code(404), t, endedPage(t));

  const { history, compareSerial, timezone } = await readHistory(db, share, now);
  const lastDay = dateInZone(share.expiresAt, timezone);
  const send = (result?: CheckResult) =>
    sendPage(reply, t, historyPage(t, history, { lastDay, timezone }, result));
  if (serial === undefined) return send();
  if (isBlank(serial)) return send(checkResult(t, 'blank'));

  const verdict = serial.length > LIMITS.deviceFieldChars ? 'other' : compareSerial(serial);
  const network = clientNetwork(reply.request);
  try {
    await spendSerialTry(services, { shareId: share.id, network, missed: verdict === 'other' });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const { message } = startErrorAnswer(error, reply.request, reply).error;
    return send({ tone: 'amber', title: t('historyPage.check.limited'), text: message });
  }
  return send(checkResult(t, verdict));
}

export const historyPageRoutes: Routes = (app, services) => {
  addPages(app, (pages) => {
    pages.get(PATH, pageOptions({ params }), (request, reply) =>
      sendHistory(services, reply, request.params.token),
    );
    pages.post(PATH, pageOptions({ params, body }), (request, reply) =>
      sendHistory(services, reply, request.params.token, request.body?.serial ?? ''),
    );
  });
};
