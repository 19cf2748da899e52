import { omitUnknownRiders } from '../domain/commute-rule';
import type { Rider } from '../domain/rider';
import { parseRiderName } from '../domain/rider-name';
import type { Storage } from '../storage/create-storage';
import type { Ports } from './ports/ports';

export function createRiderService({ riders, records, commit }: Storage, { createId }: Ports) {
  function getExistingRider(id: string): Rider {
    const rider = riders.getRider(id);
    if (rider === null) {
      throw new Error(`rider id=${id} does not exist`);
    }
    return rider;
  }

  function saveWithName(rider: Omit<Rider, 'name'>, input: string): void {
    const otherRiders = riders.getRiders().filter(({ id }) => id !== rider.id);
    const { value: name, error } = parseRiderName(input, otherRiders);
    if (name === null) {
      throw new RangeError(`name of rider id=${rider.id} is invalid: ${error}`);
    }
    commit(() => riders.saveRider({ ...rider, name }));
  }

  return {
    getRiders: riders.getRiders,
    getRider: riders.getRider,

    /** Returns the rider's id. Throws a RangeError for a name that `parseRiderName` rejects. */
    addRider(name: string): string {
      const id = createId();
      saveWithName({ id, isArchived: false }, name);
      return id;
    },

    renameRider(id: string, name: string): void {
      saveWithName(getExistingRider(id), name);
    },

    setArchived(id: string, isArchived: boolean): void {
      commit(() => riders.saveRider({ ...getExistingRider(id), isArchived }));
    },

    /** Also deletes the rider's payments, and each commute rule that has no other rider. */
    deleteRider(id: string): void {
      commit(() => {
        riders.deleteRider(id);
        records.set(
          'commuteRules',
          omitUnknownRiders(records.get('commuteRules'), riders.getRiders()),
        );
      });
    },
  };
}
