import { useState } from 'react';
import Button from '../../components/ui/Button.js';

const PAGE_SIZE = 40;

/** Mounts `renderItem(item, index)` for one page of `items` at a time, because a ModalSheet does not recycle rows. */
export default function PagedRows({ items, renderItem }) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hiddenCount = items.length - visibleCount;

  return (
    <>
      {items.slice(0, visibleCount).map(renderItem)}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={`Show more (${hiddenCount})`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
