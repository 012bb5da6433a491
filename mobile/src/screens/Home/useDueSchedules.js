import { isListedAsDue } from '@midrail/rules';
import { useServices } from '../../context/ServicesContext.js';
import { useNow } from '../../hooks/useNow.js';
import { useQuery } from '../../hooks/useQuery.js';

export function useDueSchedules() {
  const query = useQuery(useServices().schedules.listSchedules);
  const nowMs = useNow();
  const dueSchedules = (query.data ?? []).filter((schedule) => isListedAsDue(schedule, nowMs));
  return { query, nowMs, dueSchedules };
}
