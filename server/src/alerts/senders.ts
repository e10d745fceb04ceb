import type { Device } from '@elevenfold/core/api/devices';
import type { Environment } from '../settings';
import { readService } from '../vendors/settings';
import { apnsSettings, createApnsSender } from './apns';
import { createFcmSender, fcmSettings } from './fcm';
import type { PushSender } from './sender';

export type PushSenders = Partial<Record<Device['platform'], PushSender>>;

export async function createPushSenders(env: Environment): Promise<PushSenders> {
  const apns = readService(apnsSettings, env);
  const fcm = readService(fcmSettings, env);
  return { ios: apns && createApnsSender(apns), android: fcm && createFcmSender(fcm) };
}
