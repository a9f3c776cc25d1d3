"""Build Blender meshes from the geometries and modifiers that serializeNodes.ts writes."""
import base64
import math

import bmesh
import bpy
import numpy as np

WELD_DISTANCE = 2e-6


def decode_floats(text: str, column_count: int) -> np.ndarray:
    return np.frombuffer(base64.b64decode(text), dtype="<f4").reshape(-1, column_count)


def create_mesh(geometry: dict, description: dict) -> bpy.types.Mesh:
    triangles = decode_floats(geometry["indices"], 3).astype(int)
    mesh = bpy.data.meshes.new("mesh")
    mesh.from_pydata(decode_floats(geometry["positions"], 3).tolist(), [], triangles.tolist())
    if geometry["uvs"]:
        mesh.uv_layers.new().data.foreach_set("uv", decode_floats(geometry["uvs"], 2)[triangles].ravel())
    if geometry["colors"]:
        colors = np.insert(decode_floats(geometry["colors"], 3), 3, 1, axis=1)
        mesh.attributes.new("vertex_color", "FLOAT_COLOR", "POINT").data.foreach_set("color", colors.ravel())

    editable_mesh = bmesh.new()
    editable_mesh.from_mesh(mesh)
    bmesh.ops.remove_doubles(editable_mesh, verts=editable_mesh.verts, dist=WELD_DISTANCE)
    if description.get("subdivisionLevel"):
        bmesh.ops.join_triangles(
            editable_mesh, faces=editable_mesh.faces, angle_face_threshold=1, angle_shape_threshold=math.pi
        )
    editable_mesh.to_mesh(mesh)
    mesh.polygons.foreach_set("use_smooth", [True] * len(mesh.polygons))
    mesh.use_auto_smooth = True
    mesh.auto_smooth_angle = math.radians(description["smoothAngle"])
    return mesh


def add_modifiers(mesh_object: bpy.types.Object, description: dict) -> None:
    if thickness := description.get("thickness"):
        solidify = mesh_object.modifiers.new("solidify", "SOLIDIFY")
        solidify.thickness, solidify.offset = thickness, 0
    if radius := description.get("bevelRadius"):
        bevel = mesh_object.modifiers.new("bevel", "BEVEL")
        bevel.width, bevel.segments, bevel.harden_normals = radius, 6 if radius > 0.004 else 3, True
    if level := description.get("subdivisionLevel"):
        mesh_object.modifiers.new("subdivision", "SUBSURF").levels = level


def create_meshes(descriptions: list, geometries: list, materials: list) -> list:
    """Return one mesh per description, with its modifiers applied so that Cycles can instance it."""
    source_objects = []
    for index, description in enumerate(descriptions):
        mesh = create_mesh(geometries[description["geometryIndex"]], description)
        mesh.materials.append(materials[description["materialIndex"]])
        source_object = bpy.data.objects.new(f"source{index}", mesh)
        bpy.context.collection.objects.link(source_object)
        add_modifiers(source_object, description)
        source_objects.append(source_object)
    dependency_graph = bpy.context.evaluated_depsgraph_get()
    meshes = [bpy.data.meshes.new_from_object(source.evaluated_get(dependency_graph)) for source in source_objects]
    bpy.data.batch_remove(source_objects)
    return meshes
