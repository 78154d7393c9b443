import type { DeviceServices } from '../deviceServices';

export function defineAlertTask(_services: DeviceServices): void {}
