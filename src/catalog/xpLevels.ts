const XP_LEVEL_NAMES = [
  'Rookie',
  'Explorer',
  'Seeker',
  'Thinker',
  'Solver',
  'Scholar',
  'Pathfinder',
  'Detective',
  'Navigator',
  'Inventor',
  'Challenger',
  'Trailblazer',
  'Strategist',
  'Pioneer',
  'Ace',
  'Expert',
  'Wizard',
  'Sage',
  'Prodigy',
  'Champion',
  'Virtuoso',
  'Mastermind',
  'Grandmaster',
  'Legend',
];

/** Screens show this name instead of `level`, because "Level 2" is an Olympiad's second round. */
export function getXpLevelName(level: number): string {
  return (
    XP_LEVEL_NAMES[level - 1] ?? `Legend ${level - XP_LEVEL_NAMES.length + 1}`
  );
}
