import {useIsFocused} from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import {useEffect, useRef, useState} from 'react';

import type {MapCanvasHandle} from '@/components/map/types';
import {useBackButton} from '@/hooks/useBackButton';
import {useShowOnMap} from '@/hooks/useShowOnMap';
import {getSquareAt, type Cell} from '@/square';
import type {LatLon} from '@/types/geo';

import {fitCell, getRegionCamera} from './camera';
import {
  createDrillState,
  enterCell,
  findCell,
  leaveCell,
  type DrillState,
} from './drillState';

/** The picker's state, and the camera moves that follow it. */
export function useDrillPicker(origin: LatLon, mapHeight: number) {
  const isFocused = useIsFocused();
  const {showSquare} = useShowOnMap();
  const mapRef = useRef<MapCanvasHandle>(null);
  const [state, setState] = useState(() => createDrillState(origin));
  const [touchedCell, setTouchedCell] = useState<Cell | null>(null);
  const parent = state.chosenCells.at(-1) ?? null;

  useEffect(() => {
    if (parent && mapRef.current) {
      fitCell(mapRef.current, parent, mapHeight);
    }
  }, [parent, mapHeight]);

  function applyState(nextState: DrillState) {
    setState(nextState);
    setTouchedCell(null);
    if (nextState.cursor.level === 'region') {
      mapRef.current?.easeTo(getRegionCamera(nextState.cursor));
    }
  }

  function chooseCell(cell: Cell) {
    const nextState = enterCell(state, cell, origin);
    if (nextState) {
      applyState(nextState);
    } else {
      showSquare({square: cell.southWest});
    }
  }

  function choosePosition(position: LatLon) {
    const cell = findCell(state, getSquareAt(position));
    if (cell) {
      chooseCell(cell);
    }
  }

  function trackTouch(position: LatLon | null) {
    const cell = position && findCell(state, getSquareAt(position));
    setTouchedCell(previous => (isEqual(previous, cell) ? previous : cell));
  }

  function reopenLevel(cell: Cell) {
    applyState(leaveCell(state, cell));
  }

  useBackButton(
    () => parent && reopenLevel(parent),
    isFocused && parent !== null,
  );

  return {
    mapRef,
    state,
    parent,
    touchedCell,
    chooseCell,
    choosePosition,
    trackTouch,
    reopenLevel,
    moveCursor: (cursor: Cell) => applyState({...state, cursor}),
  };
}
