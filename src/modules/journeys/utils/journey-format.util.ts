import type { Journey } from '../../../domain/journey';
import { splitPlaceText, type Place } from '../../../domain/place';
import type { RouteEnd } from '../../../shared/components/ui/route-summary.component';
import {
  formatCount,
  formatWeight,
} from '../../../shared/utils/number-format.util';
import { getJourneyDetails } from './journey-details.util';

export function getRouteEnds(journey: Journey): {
  origin: RouteEnd;
  destination: RouteEnd;
} {
  const { origin, destination } = getJourneyDetails(journey);
  return {
    origin: getRouteEnd(origin, 'No origin yet'),
    destination: getRouteEnd(destination, 'No destination yet'),
  };
}

/** "Manchester → Leicester". */
export function formatRoute(journey: Journey): string {
  const { origin, destination } = getRouteEnds(journey);
  return `${origin.title} → ${destination.title}`;
}

/** "900 kg · 3 pallets". */
export function formatEmptySpace(journey: Journey): string {
  return `${formatWeight(journey.capacityKg)} · ${formatCount(journey.capacityPallets, 'pallet')}`;
}

/** Explains why a journey with these linked bookings cannot be deleted. */
export function formatDeletionRefusal(references: string[]): string {
  const bookings =
    references.length === 0
      ? 'a booking'
      : `${references.length === 1 ? 'booking' : 'bookings'} ${references.join(', ')}`;
  return `This journey is linked to ${bookings}, which you’ve accepted. Message your controller if your plans have changed.`;
}

function getRouteEnd(place: Place, placeholder: string): RouteEnd {
  // Typed text may end in a postcode, which the one-line subtitle would truncate.
  if (place.coordinates === null) {
    return { title: place.text || placeholder };
  }
  const { name, area } = splitPlaceText(place.text);
  return { title: name, subtitle: area };
}
