import { calculateTripCost } from '../../domain/cost';
import type { ActiveTrip } from '../../domain/detection/detector';
import { MINUTE_MS } from '../../domain/durations';
import type { DetectionStatus } from '../../domain/recording-status';
import type { Trip } from '../../domain/trip';
import type { Localization } from '../../i18n/localization';
import type { Storage } from '../../storage/create-storage';
import type { Ports } from '../ports/ports';

const PARKED_REMINDER_ID = 'parked-reminder';
const ATTENTION_ID = 'detection-needs-attention';
const PARKED_REMINDER_DELAY_MS = 30 * MINUTE_MS;

export type RecordingNotifier = ReturnType<typeof createRecordingNotifier>;

export function createRecordingNotifier(
  { records, riders }: Storage,
  { clock, notifications }: Ports,
  { t, formatters }: Localization,
) {
  const channelName = t('notifications.channelName');
  /** Undefined until this process has scheduled or cancelled the reminder. */
  let reminderTimeMs: number | null | undefined;
  let isAttentionNotified = records.get('isAttentionNotified');

  function getTripTitle(trip: Trip): string {
    const distance = formatters.formatDistance(trip.distanceKm);
    const cost = calculateTripCost(trip);
    return cost === null
      ? t('notifications.tripRecorded.titleWithoutPrice', { distance })
      : t('notifications.tripRecorded.title', {
          distance,
          cost: formatters.formatCurrency(cost.totalCost),
        });
  }

  function getTripSummary(trip: Trip): string {
    const cost = calculateTripCost(trip);
    if (cost === null) {
      return t('notifications.tripRecorded.addPrice');
    }
    if (trip.riderCount > 1) {
      const amount = formatters.formatCurrency(cost.perPersonCost);
      return t('notifications.tripRecorded.share', { amount });
    }
    return t(`notifications.tripRecorded.${trip.needsReview ? 'addRiders' : 'viewTrip'}`);
  }

  function getTripBody(trip: Trip): string {
    const names = riders
      .getRiders()
      .filter((rider) => trip.riderIds.includes(rider.id))
      .map((rider) => rider.name)
      .join(', ');
    return names === ''
      ? getTripSummary(trip)
      : `${t('notifications.tripRecorded.withRiders', { names })} ${getTripSummary(trip)}`;
  }

  return {
    notifyTripRecorded(trip: Trip): Promise<void> {
      return notifications.show({
        id: `trip-${trip.id}`,
        title: getTripTitle(trip),
        body: getTripBody(trip),
        channelName,
        target: { screen: 'trip', tripId: trip.id },
      });
    },

    /**
     * Timers stop in the background, so the system holds the reminder and each movement postpones
     * it. Whole minutes limit that to one call a minute.
     */
    async updateParkedReminder(activeTrip: ActiveTrip | null): Promise<void> {
      const timeMs =
        activeTrip?.source === 'live'
          ? Math.ceil(activeTrip.lastMovementAtMs / MINUTE_MS) * MINUTE_MS +
            PARKED_REMINDER_DELAY_MS
          : null;
      if (timeMs === reminderTimeMs) {
        return;
      }
      if (timeMs === null) {
        await notifications.cancel(PARKED_REMINDER_ID);
      } else if (timeMs > clock.getTimeMs()) {
        await notifications.schedule(
          {
            id: PARKED_REMINDER_ID,
            title: t('notifications.parkedReminder.title'),
            body: t('notifications.parkedReminder.body'),
            channelName,
            target: { screen: 'activeTrip' },
          },
          timeMs,
        );
      }
      reminderTimeMs = timeMs;
    },

    /** Notifies once, and again only after `clearAttention` has seen the problem end. */
    async notifyAttention(status: DetectionStatus): Promise<void> {
      if (status.state !== 'needsAttention' || isAttentionNotified) {
        return;
      }
      isAttentionNotified = true;
      await notifications.show({
        id: ATTENTION_ID,
        title: t('notifications.needsAttention.title'),
        body: t('notifications.needsAttention.body'),
        channelName,
        target: { screen: 'home' },
      });
      records.set('isAttentionNotified', true);
    },

    async clearAttention(status: DetectionStatus): Promise<void> {
      if (status.state !== 'needsAttention' && isAttentionNotified) {
        isAttentionNotified = false;
        records.set('isAttentionNotified', false);
        await notifications.cancel(ATTENTION_ID);
      }
    },
  };
}
