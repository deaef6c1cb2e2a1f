import type { Page } from '@playwright/test';

interface Fiber {
  type?: { name?: string };
  flags: number;
  child: Fiber | null;
  sibling: Fiber | null;
  alternate: Fiber | null;
}

declare global {
  var mapCommitCount: number;
}

/**
 * Counts the React commits in which a `MapView`, or anything inside it, rendered. Call it before
 * `app.launch`. It uses the hook of React DevTools, and needs the preview's unminified component names.
 */
export async function installMapCommitCounter(page: Page): Promise<() => Promise<number>> {
  await page.addInitScript(() => {
    const PERFORMED_WORK_FLAG = 1;
    function hasMapRendered(fiber: Fiber, isParentInMap: boolean): boolean {
      const isInMap = isParentInMap || fiber.type?.name === 'MapView';
      if (isInMap && fiber.flags & PERFORMED_WORK_FLAG) return true;
      // A subtree that React skipped keeps its fibers, with the flags of an earlier commit.
      if (fiber.child === fiber.alternate?.child) return false;
      for (let child = fiber.child; child; child = child.sibling)
        if (hasMapRendered(child, isInMap)) return true;
      return false;
    }
    globalThis.mapCommitCount = 0;
    Object.assign(globalThis, {
      __REACT_DEVTOOLS_GLOBAL_HOOK__: {
        supportsFiber: true,
        inject: () => 1,
        onCommitFiberRoot(_: number, root: { current: Fiber; containerInfo: unknown }) {
          const isSkiaRoot = !(root.containerInfo instanceof Node);
          if (isSkiaRoot || hasMapRendered(root.current, false)) globalThis.mapCommitCount += 1;
        },
      },
    });
  });
  return () => page.evaluate(() => globalThis.mapCommitCount);
}
