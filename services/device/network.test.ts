import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createNetwork } from './network';

const HEALTH_URL = 'https://api.example.com/health';

function collectReports(states: Partial<NetInfoState>[]): boolean[] {
  const reports: boolean[] = [];
  createNetwork(HEALTH_URL).subscribe((isOnline) => reports.push(isOnline));
  const listener = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  states.forEach((state) => listener?.(state as NetInfoState));
  return reports;
}

it('probes the health route instead of a Google address', () => {
  createNetwork(HEALTH_URL);
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: HEALTH_URL, useNativeReachability: false }),
  );
});

it('is online while the first probe is in flight', () => {
  expect(collectReports([{ isConnected: true, isInternetReachable: null }])).toEqual([true]);
});

it('is offline on a network that cannot reach the server', () => {
  expect(collectReports([{ isConnected: true, isInternetReachable: false }])).toEqual([false]);
});
