import sys

if __name__ == "__main__":
    try:
        from dev.cli import app
    except ModuleNotFoundError as error:
        sys.exit(f"The package {error.name} is missing. Run `poetry -C server install`.")
    app(prog_name="python -m dev")
