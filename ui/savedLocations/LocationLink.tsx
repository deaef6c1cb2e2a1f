import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useAppDispatch } from '@/state/hooks';
import { showLinkedLocation } from '@/state/savedLocations/showLocation';

import { returnToMap } from '../primitives/Sheet';

/** The target of a widget's link. It moves the map and closes itself. */
export function LocationLink({ id, siteId }: { id?: string; siteId?: string }) {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      dispatch(showLinkedLocation({ id, siteId }));
      returnToMap();
    }, [dispatch, id, siteId]),
  );
  return null;
}
