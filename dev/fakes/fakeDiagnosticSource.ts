import type { DiagnosticSource } from '../../src/api/diagnosticSource';
import type { FakeContext } from './fakeContext';

export function createFakeDiagnosticSource(_context: FakeContext): DiagnosticSource {
  return {};
}
