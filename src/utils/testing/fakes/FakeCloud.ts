import type { FakeSystem } from '../../../../plugins/system-alarm/testing';
import type { BackupPort } from '../../backup';
import type { Step } from './step';

export class FakeCloud {
  constructor(readonly system: FakeSystem) {}

  port = (_step: Step): BackupPort => ({});
}
