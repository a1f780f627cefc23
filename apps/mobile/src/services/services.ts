import { type RiverClient, type Servers, createRiverClient, createServers } from '@river-length/client';
import { createContext, useContext } from 'react';
import { type StoreApi, createStore, useStore } from 'zustand';
import { type Draft, createDraftStore } from '../features/draft/draftStore';
import type { Scene } from '../features/map/scene';
import { serverUrls } from '../platform/serverUrls';
import { createCacheStorage } from '../storage/cacheStorage';

export interface Services {
  servers: Servers;
  client: RiverClient;
  scene: StoreApi<Scene>;
  draft: StoreApi<Draft>;
}

export function createServices(): Services {
  const servers = createServers({ urls: serverUrls(), fetch: (url, init) => fetch(url, init) });
  const client = createRiverClient({ backend: servers, storage: createCacheStorage() });
  return {
    servers,
    client,
    draft: createDraftStore(client),
    scene: createStore<Scene>(() => ({ shown: null, marker: null })),
  };
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useContext(ServicesContext) as Services;
}

export function useDraft(): Draft {
  return useStore(useServices().draft);
}
