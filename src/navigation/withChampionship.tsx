import type { ChampionshipView } from '@vilacopa/engine/model';
import { useEffect, type ComponentType } from 'react';
import { PendingScreen, UnavailableScreen } from '@/components/layout/PendingState';
import { useChampionshipView } from '@/queries/view';
import { useCurrentUser, useRuntime } from '@/runtime/context';
import { DeferWhenHidden } from './DeferWhenHidden';

export interface ViewProps {
  view: ChampionshipView;
}

/** Builds a screen that loads the route's championship and passes it, with the route's params, to `Content`. */
export function withChampionship<Params extends object>(
  Content: ComponentType<ViewProps & Params>,
  { isOwnerOnly = false } = {},
) {
  return function ChampionshipScreen({
    route: { params },
  }: {
    route: { params: Omit<Params, 'view'> & { code: string } };
  }) {
    const { preferences } = useRuntime();
    const { data: view, ...state } = useChampionshipView(params.code);
    const user = useCurrentUser();

    // Someone who arrived by a link goes Back to Home, not to the sign-in screen.
    useEffect(() => {
      if (!user) preferences.setState({ isVisitor: true });
    }, [user, preferences]);

    if (view === undefined) return <PendingScreen state={state} />;
    if (view === null) return <UnavailableScreen reason="championship" />;
    if (isOwnerOnly && view.ownerId !== user?.id) return <UnavailableScreen reason="notOwner" />;
    return (
      <DeferWhenHidden>
        <Content key={view.id} {...(params as Params)} view={view} />
      </DeferWhenHidden>
    );
  };
}
