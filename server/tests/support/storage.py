def list_stored_files(media_directory):
    """Return the stored files and the staging directories."""
    return sorted([*media_directory.glob("files/*/*"), *media_directory.glob("staging/*")])
