import type { FakeSystem } from '../../../../plugins/system-alarm/testing';
import type { StorePort } from '../../subscription';
import type { Step } from './step';

export class FakeStore {
  constructor(readonly system: FakeSystem) {}

  port = (_step: Step): StorePort => ({});
}
