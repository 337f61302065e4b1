import type {
  Coordinates,
  LocationFailure,
  LocationFix,
  LocationListener,
  LocationService,
} from '@/services/LocationService';
import type {Unsubscribe} from '@/services/Unsubscribe';

import {Emitter} from './Emitter';

/** With 'pending', nothing is reported until the test emits it. */
export type InitialLocation = Coordinates | LocationFailure | 'pending';

export class FakeLocationService implements LocationService {
  private readonly emitter = new Emitter<LocationFix | LocationFailure>();
  private lastReport: LocationFix | LocationFailure | null = null;

  constructor(initialLocation: InitialLocation) {
    if (typeof initialLocation === 'object') {
      this.emitFix(initialLocation);
    } else if (initialLocation !== 'pending') {
      this.emitFailure(initialLocation);
    }
  }

  get listenerCount(): number {
    return this.emitter.listenerCount;
  }

  watchPosition(listener: LocationListener): Unsubscribe {
    const forward = (report: LocationFix | LocationFailure) =>
      typeof report === 'string'
        ? listener.onFailure(report)
        : listener.onFix(report);
    if (this.lastReport !== null) {
      forward(this.lastReport);
    }
    return this.emitter.subscribe(forward);
  }

  emitFix({lat, lng}: Coordinates, overrides: Partial<LocationFix> = {}): void {
    this.lastReport = {
      lat,
      lng,
      accuracyMeters: 8,
      timestamp: Date.now(),
      ...overrides,
    };
    this.emitter.emit(this.lastReport);
  }

  emitFailure(failure: LocationFailure): void {
    this.lastReport = failure;
    this.emitter.emit(failure);
  }
}
