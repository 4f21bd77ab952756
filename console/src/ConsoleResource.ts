import type { Route } from '@orilla/contract/route';
import type { ComponentType } from 'react';

export interface ConsoleResource {
  /** The path of `list`. `show` is at `/<name>/<id>/show`. */
  name: string;
  menu?: { label: string; icon: ComponentType };
  list?: ComponentType;
  show?: ComponentType;
  /** Feeds `PagedTable`, with its filters as the query. An `admin` route hides the resource from agents. */
  listRoute?: Route;
  /** The label of each of the server's attention counters that this resource's page resolves. */
  attentionLabels?: Record<string, string>;
}
