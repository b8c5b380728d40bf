import type { FlashListRef } from '@shopify/flash-list';
import type { Id, Student } from '@takhti/domain';
import { useMemo, useState, type RefObject } from 'react';
import { Keyboard, type TextInput } from 'react-native';

/** Whose marks are being typed, and the way to the next box in a list that draws only some of its rows. */
export function useMarksCursor(
  students: readonly Student[],
  list: RefObject<FlashListRef<Student> | null>,
  firstId: Id | undefined,
) {
  const [activeId, setActiveId] = useState(firstId);
  const [boxes] = useState(() => focusableBoxes(firstId));

  const moves = useMemo(() => {
    function stop() {
      setActiveId(undefined);
      Keyboard.dismiss();
    }
    function goTo(index: number) {
      const id = students[index]?.id;
      if (!id) return stop();
      setActiveId(id);
      boxes.focus(id);
      void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
    }
    return { stop, goTo, advance: (fromId: Id) => goTo(students.findIndex(({ id }) => id === fromId) + 1) };
  }, [students, boxes, list]);

  return { ...moves, activeId, onFocus: setActiveId, attach: boxes.attach };
}

export type MarksCursor = ReturnType<typeof useMarksCursor>;

/** A box that is not drawn yet takes the focus when it is. */
function focusableBoxes(awaitedId: Id | undefined) {
  const drawn = new Map<Id, TextInput>();
  function focus(id: Id) {
    awaitedId = drawn.has(id) ? undefined : id;
    drawn.get(id)?.focus();
  }
  return {
    focus,
    attach(id: Id, box: TextInput | null) {
      if (!box) return void drawn.delete(id);
      drawn.set(id, box);
      if (id === awaitedId) focus(id);
    },
  };
}
