import type { DeviceServices } from '../deviceServices';

export function defineLocationTask(_services: DeviceServices): void {}
