import { act, waitFor } from '@testing-library/react-native';

import { useVaccineDosesQuery } from '../../src/hooks/useVaccinations';
import { apiMock } from '../support/apiMock';
import { buildVaccineDose } from '../support/builders/health';
import { renderAppHook } from '../support/renderScreen';

const HOUR_MS = 60 * 60 * 1000;

const mockDoseStatus = (status) =>
  apiMock
    .onGet('/children/child-1/vaccine-doses')
    .reply(200, { items: [buildVaccineDose({ status })] });

test('statuses are refetched at midnight', async () => {
  jest.setSystemTime(new Date('2025-03-29T23:00Z'));
  mockDoseStatus('due');
  const { result } = await renderAppHook(() => useVaccineDosesQuery('child-1').data?.[0].status);
  await waitFor(() => expect(result.current).toBe('due'));
  mockDoseStatus('overdue');

  await act(() => jest.advanceTimersByTimeAsync(HOUR_MS));

  await waitFor(() => expect(result.current).toBe('overdue'));
});
