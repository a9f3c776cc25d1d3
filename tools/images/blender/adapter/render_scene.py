"""Render DIRECTORY/scene.json to DIRECTORY/color.raw: denoised, linear float32 RGBA, bottom row first.

Usage: blender --background --factory-startup --python render_scene.py -- DIRECTORY
"""
import json
import math
import subprocess
import sys
from pathlib import Path

import bpy
import numpy as np
from mathutils import Matrix, Vector

ADAPTER_DIRECTORY = Path(__file__).parent
sys.path.append(str(ADAPTER_DIRECTORY))

from meshes import create_meshes
from shaders import create_material, create_world

PASS_SOCKETS = {"color": "Image", "albedo": "Denoising Albedo", "normal": "Denoising Normal"}
HIDDEN_RAY_TYPES = {
    "shadow_only": ("camera", "diffuse", "glossy", "transmission"),
    "reflection_only": ("camera", "diffuse", "shadow"),
    "no_shadow": ("shadow",),
}


def add_object(name: str, data: bpy.types.ID, column_major_matrix: list) -> bpy.types.Object:
    scene_object = bpy.data.objects.new(name, data)
    scene_object.matrix_world = Matrix(np.reshape(column_major_matrix, (4, 4)).T.tolist())
    bpy.context.collection.objects.link(scene_object)
    return scene_object


def add_instances(description: dict) -> None:
    materials = [create_material(material, description.get("haze")) for material in description["materials"]]
    meshes = create_meshes(description["meshes"], description["geometries"], materials)
    for index, instance in enumerate(description["instances"]):
        mesh_object = add_object(f"instance{index}", meshes[instance["meshIndex"]], instance["matrix"])
        for ray_type in HIDDEN_RAY_TYPES.get(instance.get("visibility"), ()):
            setattr(mesh_object, f"visible_{ray_type}", False)


def add_light(description: dict) -> None:
    light = bpy.data.lights.new("light", description["type"])
    light.color = description["color"]
    for name, value in description["properties"].items():
        setattr(light, name, value)
    add_object("light", light, description["matrix"])


def add_camera(description: dict) -> bpy.types.Object:
    camera = bpy.data.cameras.new("camera")
    camera.lens = description.get("focalLength", 70)
    camera.clip_start, camera.clip_end = 0.02, 5000
    camera.shift_x, camera.shift_y = description.get("shift", (0, 0))
    if size := description.get("orthographicSize"):
        camera.type, camera.ortho_scale = "ORTHO", size
    position = Vector(description["position"])
    direction = (Vector(description["target"]) - position).normalized()
    if f_stop := description.get("fStop"):
        camera.dof.use_dof, camera.dof.aperture_fstop = True, f_stop
        focus_point = Vector(description.get("focusPoint", description["target"]))
        camera.dof.focus_distance = (focus_point - position).dot(direction)
    # A camera that looks straight down keeps +Y at the top of the image.
    aim = Matrix() if direction.z < -0.999999 else direction.to_track_quat("-Z", "Y").to_matrix().to_4x4()
    matrix = Matrix.Translation(position) @ aim @ Matrix.Rotation(math.radians(description.get("roll", 0)), 4, "Z")
    return add_object("camera", camera, matrix.transposed())


def configure_cycles(scene: bpy.types.Scene, description: dict) -> None:
    scene.render.engine = "CYCLES"
    scene.render.resolution_x, scene.render.resolution_y = description["width"], description["height"]
    scene.render.film_transparent = description["isTransparent"]
    cycles = scene.cycles
    cycles.samples = description["sampleCount"]
    # Debian builds Blender without a denoiser, so denoise.py runs on the passes instead.
    cycles.use_denoising = cycles.use_adaptive_sampling = False
    cycles.caustics_reflective = cycles.caustics_refractive = False
    cycles.max_bounces, cycles.diffuse_bounces, cycles.glossy_bounces, cycles.transmission_bounces = 10, 2, 3, 10
    cycles.transparent_max_bounces = 24
    cycles.sample_clamp_indirect = 4
    cycles.filter_width = 1.3
    cycles.sampling_pattern = "PROGRESSIVE_MULTI_JITTER"


def render_passes(scene: bpy.types.Scene, directory: Path) -> None:
    """Write each pass of PASS_SOCKETS to directory/<name>.raw."""
    scene.view_layers[0].cycles.denoising_store_passes = True
    scene.use_nodes = True
    tree = scene.node_tree
    output = tree.nodes.new("CompositorNodeOutputFile")
    output.base_path = str(directory)
    output.format.file_format, output.format.exr_codec, output.format.color_mode = "OPEN_EXR", "NONE", "RGBA"
    for name, socket_name in PASS_SOCKETS.items():
        tree.links.new(tree.nodes["Render Layers"].outputs[socket_name], output.file_slots.new(name))
    bpy.ops.render.render()
    for name in PASS_SOCKETS:
        image = bpy.data.images.load(str(directory / f"{name}0001.exr"))
        pixels = np.empty(len(image.pixels), dtype="<f4")
        image.pixels.foreach_get(pixels)
        pixels.tofile(directory / f"{name}.raw")


def render_scene(directory: Path) -> None:
    description = json.loads((directory / "scene.json").read_text())
    scene = bpy.context.scene
    bpy.data.batch_remove(list(bpy.data.objects))
    add_instances(description)
    for light in description["lights"]:
        add_light(light)
    scene.camera = add_camera(description["camera"])
    scene.world = create_world(description["sky"])
    configure_cycles(scene, description)
    render_passes(scene, directory)
    size = [str(description["width"]), str(description["height"])]
    subprocess.run([sys.executable, ADAPTER_DIRECTORY / "denoise.py", directory, *size], check=True)


render_scene(Path(sys.argv[-1]))
