import type { Device } from '@elevenfold/core/api/devices';
import type { Client } from '../api/client';

export const enrolDevice = async (api: Client, device: Device) => void (await api.post('/devices', device));
