import { childActivated } from '../account/accountSlice';
import { api, type Child } from '../../api';
import { childRemoved } from '../account/accountEvents';
import { removeChildResponses } from '../cache/responseCache';
import { snapshotApi } from '../progress/snapshotApi';
import type { AppThunk, StartListening } from '../rootReducer';
import { selectUnsyncedEntries } from '../sync/syncSelectors';
import { selectChildren } from '../selectors';

/** Applies a saved change to the cached list at once, then refetches it. */
function changeChildren(change: (children: Child[]) => Child[]): AppThunk {
  return dispatch => {
    dispatch(api.util.updateQueryData('listChildren', undefined, change));
    dispatch(api.util.invalidateTags(['Children']));
  };
}

export function listenForChildChanges(startListening: StartListening) {
  startListening({
    matcher: api.endpoints.createChild.matchFulfilled,
    effect: ({ payload: child }, { dispatch }) => {
      dispatch(
        changeChildren(children => [
          ...children.filter(({ id }) => id !== child.id),
          child,
        ]),
      );
      dispatch(childActivated({ childId: child.id }));
    },
  });

  const { updateChild, saveExam, deleteExam } = api.endpoints;
  for (const endpoint of [updateChild, saveExam, deleteExam]) {
    startListening({
      matcher: endpoint.matchFulfilled,
      effect: ({ payload: updated }, { dispatch }) => {
        dispatch(
          changeChildren(children =>
            children.map(child => (child.id === updated.id ? updated : child)),
          ),
        );
      },
    });
  }

  startListening({
    matcher: api.endpoints.deleteChild.matchFulfilled,
    effect: ({ meta }, { dispatch }) => {
      dispatch(
        changeChildren(children =>
          children.filter(({ id }) => id !== meta.arg.originalArgs.id),
        ),
      );
    },
  });

  // Covers a child deleted while this phone was signed out, who is in no earlier list.
  startListening({
    matcher: api.endpoints.listChildren.matchFulfilled,
    effect: ({ payload: children }, { dispatch, getState }) => {
      for (const { childId, status } of selectUnsyncedEntries(getState())) {
        if (
          status === 'refused' &&
          !children.some(({ id }) => id === childId)
        ) {
          dispatch(childRemoved({ childId }));
        }
      }
    },
  });

  // Fetches every child's snapshot once a launch, so that a sibling can also revise offline.
  const prefetchedIds = new Set<string>();
  startListening({
    matcher: api.endpoints.listChildren.matchFulfilled,
    effect: ({ payload: children }, { dispatch, getState }) => {
      for (const { id: childId } of children) {
        if (
          !prefetchedIds.has(childId) ||
          !(childId in getState().snapshots.progressByChildId)
        ) {
          prefetchedIds.add(childId);
          dispatch(
            snapshotApi.endpoints.refreshSnapshot.initiate(
              { childId },
              { subscribe: false },
            ),
          );
        }
      }
    },
  });

  // Covers a child deleted on this device and one deleted on another.
  startListening({
    predicate: (_action, state, previousState) =>
      selectChildren(state) !== selectChildren(previousState),
    effect: async (
      _action,
      { dispatch, getState, getOriginalState, extra },
    ) => {
      const children = selectChildren(getState());
      const previousChildren = selectChildren(getOriginalState()) ?? [];
      const removedChildren = children
        ? previousChildren.filter(
            ({ id }) => !children.some(child => child.id === id),
          )
        : [];
      for (const { id: childId } of removedChildren) {
        dispatch(childRemoved({ childId }));
        await removeChildResponses(extra.storage, childId);
      }
    },
  });
}
