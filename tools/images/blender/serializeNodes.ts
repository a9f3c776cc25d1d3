import { Box3, type BufferGeometry, Matrix4, Vector3 } from 'three';

import { mapRange } from '../mapRange';
import { parseLinearColor } from '../scene/colors';
import { getVertices } from '../scene/geometry';
import { composeMatrix } from '../scene/transforms';
import type { LightNode, Material, MeshNode, SceneNode } from '../scene/types';

interface FlattenedNode {
  node: MeshNode | LightNode;
  matrix: Matrix4;
}

interface SerializedNodes {
  materials: Material[];
  geometries: object[];
  meshes: object[];
  instances: object[];
  lights: object[];
}

/** A list without duplicates. */
class Registry<Item> {
  readonly items: Item[] = [];
  private readonly indexByKey = new Map<unknown, number>();

  /** Returns the index of the item registered under key, creating the item on first use. */
  getIndex(key: unknown, createItem: () => Item): number {
    const index = this.indexByKey.get(key) ?? this.items.push(createItem()) - 1;
    this.indexByKey.set(key, index);
    return index;
  }
}

function flattenNode(node: SceneNode, parentMatrix: Matrix4): FlattenedNode[] {
  const matrix = parentMatrix.clone().multiply(composeMatrix(node));
  return node.kind === 'group' ? node.children.flatMap((child) => flattenNode(child, matrix)) : [{ node, matrix }];
}

/** Returns UVs in metres whose u axis follows the longest side of the geometry's bounding box. */
function projectGrain(geometry: BufferGeometry): number[] {
  const extents = new Box3().setFromArray(geometry.getAttribute('position').array).getSize(new Vector3()).toArray();
  const axis = extents.indexOf(Math.max(...extents));
  return getVertices(geometry).flatMap((vertex) => [vertex[axis] / 2, vertex[(axis + 1) % 3] + vertex[(axis + 2) % 3]]);
}

function encodeFloats(values: ArrayLike<number> = []): string {
  return Buffer.from(Float32Array.from(values).buffer).toString('base64');
}

function serializeGeometry(geometry: BufferGeometry, hasGrain: boolean): object {
  const { position, uv, color } = geometry.attributes;
  if (position.array.some(Number.isNaN)) throw new Error('A geometry has a NaN vertex position.');
  return {
    positions: encodeFloats(position.array),
    indices: encodeFloats(geometry.index?.array ?? mapRange(position.count, (index) => index)),
    uvs: encodeFloats(hasGrain ? projectGrain(geometry) : uv?.array),
    colors: encodeFloats(color?.array),
  };
}

/** Flattens the node tree into lights and mesh instances, and lists each distinct material and geometry once. */
export function serializeNodes(nodes: SceneNode[]): SerializedNodes {
  const tiles = new Registry<unknown>();
  const materials = new Registry<Material>();
  const geometries = new Registry<object>();
  const meshes = new Registry<object>();
  const geometryIndexById = new Map<string, number>();

  /** Separate geometries with equal contents share one index. */
  function registerGeometry(geometry: BufferGeometry, hasGrain: boolean): number {
    const id = `${geometry.uuid} ${hasGrain}`;
    let index = geometryIndexById.get(id);
    if (index === undefined) {
      const serialized = serializeGeometry(geometry, hasGrain);
      index = geometries.getIndex(JSON.stringify(serialized), () => serialized);
      geometryIndexById.set(id, index);
    }
    return index;
  }

  function registerMaterial(material: Material): number {
    // JSON omits functions, so the key needs the tile's index as well.
    const tile = material.pattern?.tile;
    const tileIndex = tiles.getIndex(tile, () => tile);
    return materials.getIndex(JSON.stringify([material, tileIndex]), () => material);
  }

  function registerMesh(node: MeshNode): number {
    const { geometry, material, thickness, bevelRadius, subdivisionLevel, smoothAngle = 40 } = node;
    const materialIndex = registerMaterial(material);
    const geometryIndex = registerGeometry(geometry, material.pattern?.projection === 'grain');
    const mesh = { geometryIndex, materialIndex, thickness, bevelRadius, subdivisionLevel, smoothAngle };
    return meshes.getIndex(JSON.stringify(mesh), () => mesh);
  }

  const instances: object[] = [];
  const lights: object[] = [];
  for (const { node, matrix } of nodes.flatMap((root) => flattenNode(root, new Matrix4()))) {
    if (node.kind === 'light') lights.push({ ...node, color: parseLinearColor(node.color), matrix: matrix.elements });
    else instances.push({ meshIndex: registerMesh(node), visibility: node.visibility, matrix: matrix.elements });
  }
  return { materials: materials.items, geometries: geometries.items, meshes: meshes.items, instances, lights };
}
