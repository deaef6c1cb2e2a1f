import { formatMotion } from '@/core/radar/stormMotion';
import { useAppSelector } from '@/state/hooks';
import { selectAppliedMotion } from '@/state/radarOptions/selectors';
import { selectUnits } from '@/state/settings';

const SOURCE_TITLES = {
  manual: 'Motion set by hand',
  warning: 'Motion of the warned storm',
  tracks: 'Motion of the storm tracks',
};

/** Describes the storm motion in use and its source. */
export function useMotionText(): { title: string; detail: string; isKnown: boolean } {
  const motion = useAppSelector(selectAppliedMotion);
  const units = useAppSelector(selectUnits);
  return motion
    ? { title: SOURCE_TITLES[motion.source], detail: formatMotion(motion, units), isKnown: true }
    : { title: 'Storm motion unknown', detail: 'Showing plain velocity', isKnown: false };
}
