import { formatDayAndTime } from '../time';
import type { ReadinessInput, ReadinessItem } from './types';

/** How long before a pass ends, and after any plan has ended, the user is told. */
const EXPIRY_NOTICE_PERIOD_MS = 3 * 24 * 60 * 60 * 1000;

export function checkSession({ isTokenRevoked }: ReadinessInput): ReadinessItem[] {
  if (!isTokenRevoked) {
    return [];
  }
  return [
    {
      id: 'session',
      status: 'problem',
      icon: 'lock-person',
      title: 'Sign in again',
      body: 'Holdfast can’t send alerts until you do.',
      fix: { screen: { name: 'Reauthenticate' } },
    },
  ];
}

export function checkPass({
  entitlement: { plan, expiresAt },
  nowMs,
}: ReadinessInput): ReadinessItem[] {
  if (plan !== 'pass' || expiresAt === null) {
    return [];
  }
  const remainingMs = Date.parse(expiresAt) - nowMs;
  if (remainingMs > EXPIRY_NOTICE_PERIOD_MS) {
    return [];
  }
  const title = `Your pass ${remainingMs > 0 ? 'ends' : 'ended'} ${formatDayAndTime(expiresAt, nowMs)}`;
  return [
    {
      id: 'pass',
      status: 'problem',
      icon: 'workspace-premium',
      title,
      body: 'Without it, alerts go by email only.',
      fix: { screen: { name: 'Plan' } },
    },
  ];
}

export function checkEndedPlan({
  entitlement: { plan, expiresAt },
  nowMs,
}: ReadinessInput): ReadinessItem[] {
  if (
    plan !== 'free' ||
    expiresAt === null ||
    nowMs - Date.parse(expiresAt) > EXPIRY_NOTICE_PERIOD_MS
  ) {
    return [];
  }
  return [
    {
      id: 'endedPlan',
      status: 'optional',
      icon: 'workspace-premium',
      title: `Your plan ended ${formatDayAndTime(expiresAt, nowMs)}`,
      body: 'Choose a plan to send texts and calls again.',
      fix: { screen: { name: 'Plan' } },
    },
  ];
}

export function checkTestAlert({ hasSentTestAlert }: ReadinessInput): ReadinessItem {
  const item = { id: 'testAlert', icon: 'send' } as const;
  if (hasSentTestAlert) {
    return { ...item, status: 'ok', title: 'You’ve sent a test alert' };
  }
  return {
    ...item,
    status: 'optional',
    title: 'No test alert sent yet',
    body: 'Send one from Contacts, so they know what to expect.',
    fix: { screen: { name: 'Tabs', params: { screen: 'Contacts' } } },
  };
}
