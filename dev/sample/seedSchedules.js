import { listControls } from '@midrail/rules';
import { createSchedule } from '@midrail/server/src/services/schedules.js';
import { SCHEDULES } from './organisation.js';
import { seedCheck } from './seedHistory.js';

export async function seedSchedules(context, { users, jsas }, today) {
  for (const { recurrence, firstDueInDays, isUpToDate, ...names } of SCHEDULES) {
    const jsa = jsas[names.jsa];
    const { control } = listControls(jsa).find((entry) => entry.control.description === names.control);
    const { id: scheduleId } = await createSchedule(context, users.admin, {
      jsaId: jsa.id,
      controlId: control.id,
      ownerUserId: users.owner.id,
      recurrence,
      firstDueDate: today.plus({ days: firstDueInDays }).toISODate(),
    });
    if (!isUpToDate) continue;
    for (let days = firstDueInDays; days < 0; days += 1) {
      await seedCheck(context, {
        user: users.owner,
        jsa,
        scheduleId,
        dateTime: today.plus({ days, hours: 8, minutes: 20 }),
      });
    }
  }
}
