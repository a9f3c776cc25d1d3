import { createFabric, createWood } from '../../scene/materials';

export const FURNITURE_OAK = createWood('#bd8f5c');
export const FURNITURE_WALNUT = createWood('#845634');
export const LINEN = createFabric('#e9e1d0', 0.5);
export const RUST_WOOL = createFabric('#c2562e', 0.8);
export const OCHRE_WOOL = createFabric('#e0a636', 0.7);
export const MOSS_WOOL = createFabric('#66784a', 0.6);
export const BOOK_COLORS = ['#35566b', '#e6dcc6', '#b8552f', '#6a7a4e', '#d9a441', '#e6dcc6', '#4a4038'];
