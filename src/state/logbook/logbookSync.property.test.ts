import fc from 'fast-check';

import { buildFlight } from '../../../test/builders';
import { createSignedInPhone, restartPhone } from '../../../test/phones';
import { startServer } from '../../../test/server/startServer';

const stepsArbitrary = fc.array(
  fc.record({
    action: fc.constantFrom(
      'add',
      'edit',
      'edit',
      'delete',
      'sync',
      'sync',
      'dropRequest',
      'dropResponse',
      'restart',
    ),
    phoneIndex: fc.nat(1),
    targetIndex: fc.nat(2),
  }),
  { minLength: 10, maxLength: 60, size: 'max' },
);

/** Each write appends a unique mark to the flight's remarks, so a lost write is a missing mark. */
class TwoPhoneSimulation {
  server = startServer();
  phones = [];
  expectedMarks = new Set<string>();

  async runSteps(steps) {
    this.phones = [await createSignedInPhone(), await createSignedInPhone()];
    for (const [index, step] of steps.entries()) await this.runStep(step, `mark${index}`);
    await this.syncAndMergeConflicts();
  }

  listFlights(phoneIndex) {
    return [...this.phones[phoneIndex].logbook.getRecords('flight')].sort((first, second) =>
      first.id.localeCompare(second.id),
    );
  }

  private async runStep({ action, phoneIndex, targetIndex }, mark) {
    const phone = this.phones[phoneIndex];
    const flight = phone.logbook.getRecords('flight').at(-1 - targetIndex);
    if (action === 'restart') {
      this.phones[phoneIndex] = await restartPhone(phone);
    } else if (action === 'add') {
      await phone.logbook.saveRecord('flight', buildFlight({ remarks: mark }));
      this.expectedMarks.add(mark);
    } else if (action === 'edit' && flight) {
      await phone.logbook.saveRecord('flight', { ...flight, remarks: `${flight.remarks} ${mark}` });
      this.expectedMarks.add(mark);
    } else if (action === 'delete' && flight) {
      await phone.logbook.deleteRecord('flight', flight.id);
      listMarks([flight]).forEach((deletedMark) => this.expectedMarks.delete(deletedMark));
    } else {
      await this.syncWithFault(phone, action, targetIndex);
    }
  }

  private async syncWithFault(phone, fault, faultyRequestIndex) {
    let requestIndex = 0;
    this.server.interceptRequest = async (sendRequest) => {
      if (!fault.startsWith('drop') || requestIndex++ !== faultyRequestIndex) return sendRequest();
      if (fault === 'dropResponse') await sendRequest();
      throw new TypeError('Network request failed');
    };
    await phone.logbookSync.syncLogbook().catch((error) => expect(error.code).toBe('offline'));
    this.server.setOffline(false);
  }

  private async syncAndMergeConflicts() {
    for (const { logbook, logbookSync } of [...this.phones, ...this.phones]) {
      await logbookSync.syncLogbook();
      for (const { id, record, sync } of logbook.getStoredRecords()) {
        if (sync.status !== 'conflict') continue;
        const marks = new Set(listMarks([record, sync.serverChange.record].filter(Boolean)));
        const merged = marks.size > 0 ? buildFlight({ id, remarks: [...marks].join(' ') }) : null;
        await logbook.saveChanges([{ kind: 'flight', id, record: merged }]);
        await logbook.resolveConflict(id, 'local');
      }
      await logbookSync.syncLogbook();
    }
  }
}

function listMarks(flights) {
  return flights.flatMap((flight) => flight.remarks.split(' '));
}

// The tests have the same seed and only read the outcome, so each list of steps runs once.
const simulationsBySteps = new Map<string, TwoPhoneSimulation>();

async function simulateSteps(steps) {
  const key = JSON.stringify(steps);
  if (!simulationsBySteps.has(key)) {
    const simulation = new TwoPhoneSimulation();
    await simulation.runSteps(steps);
    simulationsBySteps.set(key, simulation);
  }
  return simulationsBySteps.get(key);
}

function assertAfterAnySteps(checkOutcome) {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    checkOutcome(await simulateSteps(steps));
  });
  return fc.assert(property, { seed: 20270108, numRuns: 100 });
}

test('two phones on a faulty network end with equal logbooks', () =>
  assertAfterAnySteps((simulation) => {
    expect(simulation.listFlights(0)).toEqual(simulation.listFlights(1));
  }));

test('no write is lost unless a phone that had seen it deleted it', () =>
  assertAfterAnySteps((simulation) => {
    expect(listMarks(simulation.listFlights(0))).toEqual(
      expect.arrayContaining([...simulation.expectedMarks]),
    );
  }));

test('no write is doubled', () =>
  assertAfterAnySteps((simulation) => {
    const marks = listMarks(simulation.listFlights(0));
    expect(marks).toEqual([...new Set(marks)]);
  }));
