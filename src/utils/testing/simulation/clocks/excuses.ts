/** What a phone with one clock cannot get right. docs/simulation.md gives the reasons. */
export const EXCUSES = {
  asleep: 'iPhone: the app had not run since the clock was put right',
  unanswered: 'iPhone: the app had not run since an alarm went unanswered, or the phone was off',
  unwarned: 'iPhone: the same, with no warning, the app having had no reason to doubt the clock',
  undated: 'iPhone: a ring during which the clock was changed was put down to another date',
  noWord: 'iPhone: it rang again, the first ring having given no word',
  editedAhead: 'An edit did not move an alarm that a clock running ahead had reached',
  movedLater: 'It rang again, having been moved later under a clock set back',
  stampedLater: 'It rang again, the clock having run ahead while it rang',
  movedPast: 'It rang late or was told as missed, having got its alarm under a clock set back',
  onArrival: 'It was armed again in another zone, having rung within two hours of a change of zone',
  toldBefore: 'Its loss was told only when a clock running ahead first passed it',
  otherRing: 'History has the ring that came under the wrong clock',
  livedAhead: 'History keeps what a clock running ahead concluded, later alarms having rung under it',
  beforeSetUp: 'A morning from before set-up rang or is listed, a wrong clock having armed it',
  laterPlan: 'History has the plan as it was edited under the wrong clock',
} as const;
