/** Several tabs of one device share its storage. */
import { STOPWATCH } from '../support/setups';
import { listLapSeconds, reconnectDevice, tapLaps } from './deviceActions';
import { startPair } from './startPair';

function freezeTab({ app, platform }) {
  app.storage.isFrozen = true;
  platform.setForeground(false);
  platform.link.goOffline();
  platform.clock.sleep();
}

function restoreTab({ app, platform }) {
  app.storage.isFrozen = false;
  platform.clock.wake();
  platform.link.isOnline = true;
  platform.setForeground(true);
}

/** The first tab hosts with 1 lap and is frozen. The second resumes and adds 4. */
async function resumeBehindFrozenTab() {
  const { simulation, host: firstTab, guest } = await startPair(STOPWATCH);
  await tapLaps(simulation, firstTab, 1);
  freezeTab(firstTab);
  await simulation.advanceTime(0);
  const secondTab = simulation.createTab(firstTab);
  await secondTab.resumeSession();
  await tapLaps(simulation, secondTab, 4);
  await simulation.advanceTime(500);
  return { simulation, firstTab, secondTab, guest };
}

describe('a frozen host tab that is restored', () => {
  test('overwrites neither the storage nor the guests of its sleeping successor', async () => {
    const { simulation, firstTab, secondTab, guest } =
      await resumeBehindFrozenTab();
    freezeTab(secondTab);
    await simulation.advanceTime(60_000);
    restoreTab(firstTab);
    await simulation.advanceTime(10_000);
    const [record] = await firstTab.loadSessionRecords();
    expect({
      stored: record.state.run.laps.length,
      guest: guest.state.laps.length,
      restoredTab: firstTab.state.laps.length,
    }).toEqual({ stored: 5, guest: 5, restoredTab: 5 });
  });

  test('does not revive a session that was ended', async () => {
    const { simulation, firstTab, secondTab } = await resumeBehindFrozenTab();
    secondTab.commands.endSession();
    await simulation.advanceTime(1000);
    restoreTab(firstTab);
    await simulation.advanceTime(10_000);
    expect(firstTab.snapshot.hostStatus).toBe('discarded');
    expect(await firstTab.loadSessionRecords()).toEqual([]);
    expect(simulation.hub.relay.codeCount).toBe(0);
  });

  test('can take over, with a lap that it tapped before it knew', async () => {
    const { simulation, firstTab, secondTab, guest } =
      await resumeBehindFrozenTab();
    restoreTab(firstTab);
    firstTab.tapControl('lap');
    await simulation.advanceTime(1000);
    await firstTab.resumeSession();
    await simulation.advanceTime(1000);
    expect(guest.state.laps).toHaveLength(6);
    expect(secondTab.snapshot.hostStatus).toBe('replaced');
  });
});

test('a stale tab cannot displace a successor that could not store', async () => {
  const { simulation, host: firstTab } = await startPair(STOPWATCH);
  await simulation.advanceTime(1000);
  firstTab.platform.storage.isFull = true;
  freezeTab(firstTab);
  const secondTab = simulation.createTab(firstTab);
  await secondTab.resumeSession();
  await simulation.advanceTime(5000);
  restoreTab(firstTab);
  await simulation.advanceTime(5000);
  expect([firstTab.snapshot.hostStatus, secondTab.snapshot.hostStatus]).toEqual(
    ['replaced', 'connected'],
  );
});

test("two guest tabs keep each other's undelivered laps", async () => {
  const { simulation, host, guest: firstTab } = await startPair(STOPWATCH);
  const secondTab = simulation.createTab(firstTab);
  await secondTab.commands.joinSession(host.state.code);
  await simulation.advanceTime(1000);
  host.platform.link.goOffline();
  await tapLaps(simulation, firstTab, 1);
  await tapLaps(simulation, secondTab, 1);
  await firstTab.killApp();
  await secondTab.reloadApp();
  await reconnectDevice(simulation, host);
  expect(listLapSeconds(host)).toEqual([2, 3]);
});

test('Discard in a second tab ends the live session for its host and guests', async () => {
  const { simulation, host, guest } = await startPair(STOPWATCH);
  await simulation.advanceTime(1000);
  await simulation.createTab(host).commands.discardSession(host.snapshot.id);
  await simulation.advanceTime(10_000);
  expect([host.snapshot.hostStatus, guest.snapshot.hostStatus]).toEqual([
    'discarded',
    'ended',
  ]);
  expect(await host.loadSessionRecords()).toEqual([]);
});

test("a result that could not be stored is merged with another tab's", async () => {
  const { simulation, host: firstTab } = await startPair(STOPWATCH);
  await simulation.advanceTime(0);
  firstTab.platform.storage.isFull = true;
  await tapLaps(simulation, firstTab, 1);
  const secondTab = simulation.createTab(firstTab);
  await secondTab.resumeSession();
  await tapLaps(simulation, secondTab, 1);
  firstTab.commands.leaveSession();
  secondTab.tapControl('reset');
  await simulation.advanceTime(0);
  firstTab.platform.storage.isFull = false;
  await simulation.advanceTime(10_000);
  const [result] = await secondTab.loadResults();
  expect(result.laps).toHaveLength(2);
});
