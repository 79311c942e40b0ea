import { instant, pick, picks, place, text } from './kinds';

const dispatch = place(
  { section: 'dispatch' },
  {
    incidentNumber: text({
      label: 'Incident number',
      required: true,
      maxLength: 50,
      nemsis: 'eResponse.03',
    }),
    callReceivedAt: instant({ label: 'Call received', nemsis: 'eTimes.01' }),
    enRouteAt: instant({ label: 'En route', nemsis: 'eTimes.05' }),
    onSceneAt: instant({ label: 'On scene', nemsis: 'eTimes.06' }),
    patientContactAt: instant({
      label: 'Patient contact',
      required: true,
      needs: 'patientContact',
      nemsis: 'eTimes.07',
    }),
    transportAt: instant({ label: 'Transport', needs: 'transport', nemsis: 'eTimes.09' }),
    atDestinationAt: instant({ label: 'At destination', needs: 'transport', nemsis: 'eTimes.11' }),
    unitId: pick({ label: 'Unit', source: 'unit', nemsis: 'eResponse.14' }),
    crewIds: picks({ label: 'Crew', source: 'crew', nemsis: 'eCrew.01' }),
  },
);

const complaint = place(
  { section: 'complaint' },
  {
    chiefComplaint: text({
      label: 'Chief complaint',
      required: true,
      needs: 'patientContact',
      maxLength: 255,
      nemsis: 'eSituation.04',
    }),
    narrative: text({
      label: 'Narrative',
      maxLength: 10_000,
      multiline: true,
      nemsis: 'eNarrative.01',
    }),
  },
);

const assessment = place(
  { section: 'assessment' },
  {
    primaryImpression: pick({
      label: 'Primary impression',
      source: 'impression',
      needs: 'patientContact',
      nemsis: 'eSituation.11',
    }),
    examNotes: text({
      label: 'Exam notes',
      needs: 'patientContact',
      maxLength: 5_000,
      multiline: true,
    }),
  },
);

const disposition = place(
  { section: 'disposition' },
  {
    disposition: pick({
      label: 'Disposition',
      source: 'disposition',
      required: true,
      nemsis: 'eDisposition.27',
    }),
    destination: text({
      label: 'Destination',
      needs: 'transport',
      maxLength: 100,
      nemsis: 'eDisposition.01',
    }),
  },
);

/** The fields that sit on the chart itself. */
export const call = { ...dispatch, ...complaint, ...assessment, ...disposition };

/** In the order in which they must fall. */
export const callTimes = [
  call.callReceivedAt,
  call.enRouteAt,
  call.onSceneAt,
  call.patientContactAt,
  call.transportAt,
  call.atDestinationAt,
] as const;

/** Times stamped from the lock screen. They say when something happened, never what. */
export const marks = place(
  { section: 'dispatch', group: 'marks' },
  { markedAt: instant({ label: 'Marked time', required: true }) },
);
