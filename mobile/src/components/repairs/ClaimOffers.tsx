import type { ClaimOffer } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { Section } from '@/components/ui/Section';
import { useClaim, useClaimOffers, useDeclineClaim } from '@/hooks/repairs/useClaims';
import { useOpenRepair } from '@/hooks/repairs/useOpenRepair';
import { formatAge } from '@/lib/relativeTime';
import { toastSuccess } from '@/lib/toast';
import { haptics } from '@/platform/haptics';
import { DeviceHeadline } from './RepairHeadline';
import { StatusPill } from './StatusPill';

function OfferCard({ offer, now }: { offer: ClaimOffer; now: Date }) {
  const { t } = useTranslation();
  const openRepair = useOpenRepair();
  const claim = useClaim(offer.token);
  const decline = useDeclineClaim(offer.token);
  const add = () =>
    claim.mutateAsync().then(({ id }) => {
      toastSuccess(t('claim.done'));
      openRepair(id);
    }, haptics.failure);

  return (
    <Card highlighted className="gap-3">
      <DeviceHeadline
        device={offer.device}
        subtitle={`${offer.shopName} · ${formatAge(offer.createdAt, now)}`}
      >
        <StatusPill status={offer.status} />
      </DeviceHeadline>
      <FailureNotice error={claim.error ?? decline.error} />
      <ButtonRow>
        <Button
          look="secondary"
          label={t('claim.notMine')}
          busy={decline.isPending}
          onPress={() => decline.mutate()}
        />
        <Button label={t('claim.addBrief')} icon="checkmark" busy={claim.isPending} onPress={add} />
      </ButtonRow>
    </Card>
  );
}

/** Repairs that shops entered at the counter for this customer. None is theirs until they say so. */
export function ClaimOffers({ now }: { now: Date }) {
  const { t } = useTranslation();
  const offers = useClaimOffers();
  if (offers.length === 0) return null;
  return (
    <Section title={t('claim.question')}>
      {offers.map((offer) => (
        <OfferCard key={offer.token} offer={offer} now={now} />
      ))}
    </Section>
  );
}
