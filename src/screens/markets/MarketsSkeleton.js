import { Card, ScreenContent, Skeleton, SkeletonBlock, SkeletonGroup } from '../../components';
import { radii, sizes } from '../../theme';
import { CHART_HEIGHT } from './RateChart';

export function MarketsSkeleton() {
  return (
    <ScreenContent>
      <SkeletonGroup>
        <Card>
          <SkeletonBlock width={64} height={12} />
          <SkeletonBlock width="60%" height={28} />
          <SkeletonBlock height={CHART_HEIGHT} radius={radii.control} />
          <SkeletonBlock height={sizes.control} radius={radii.control} />
        </Card>
      </SkeletonGroup>
      <Card>
        <Skeleton shape="rows" count={5} />
      </Card>
    </ScreenContent>
  );
}
