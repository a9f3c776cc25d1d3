"""Denoise color.raw in place, guided by albedo.raw and normal.raw. Each holds float32 RGBA pixels.

Usage: denoise.py DIRECTORY WIDTH HEIGHT
Runs as its own process because Blender exits when it loads the library named by OIDN_LIBRARY.
"""
import ctypes
import os
import sys
from pathlib import Path

CPU_DEVICE_TYPE = 1
FLOAT3_FORMAT = 3
BALANCED_QUALITY = 5
PIXEL_STRIDE_BYTES = 16


def denoise_passes(directory: Path, width: int, height: int) -> None:
    oidn = ctypes.CDLL(os.environ["OIDN_LIBRARY"])
    oidn.oidnNewDevice.restype = oidn.oidnNewFilter.restype = ctypes.c_void_p
    device = ctypes.c_void_p(oidn.oidnNewDevice(CPU_DEVICE_TYPE))
    oidn.oidnSetDeviceBool(device, b"setAffinity", False)
    oidn.oidnCommitDevice(device)
    denoise_filter = ctypes.c_void_p(oidn.oidnNewFilter(device, b"RT"))

    byte_count = width * height * PIXEL_STRIDE_BYTES
    buffers = {
        name: ctypes.create_string_buffer((directory / f"{name}.raw").read_bytes(), byte_count)
        for name in ("color", "albedo", "normal")
    }
    layout = [ctypes.c_size_t(value) for value in (width, height, 0, PIXEL_STRIDE_BYTES, width * PIXEL_STRIDE_BYTES)]
    for name, buffer in {**buffers, "output": buffers["color"]}.items():
        oidn.oidnSetSharedFilterImage(denoise_filter, name.encode(), buffer, FLOAT3_FORMAT, *layout)
    oidn.oidnSetFilterBool(denoise_filter, b"hdr", True)
    oidn.oidnSetFilterInt(denoise_filter, b"quality", BALANCED_QUALITY)
    oidn.oidnCommitFilter(denoise_filter)
    oidn.oidnExecuteFilter(denoise_filter)
    if error_code := oidn.oidnGetDeviceError(device, None):
        raise RuntimeError(f"Open Image Denoise failed with error_code={error_code}")
    (directory / "color.raw").write_bytes(buffers["color"].raw)


denoise_passes(Path(sys.argv[1]), int(sys.argv[2]), int(sys.argv[3]))
