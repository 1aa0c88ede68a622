# uvicorn's access log is disabled separately: it records client addresses.
LOGGING_CONFIG = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"format": "%(asctime)s %(levelname)s %(name)s: %(message)s"}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {
        "lampada": {"level": "INFO"},
        "uvicorn": {"level": "INFO"},
        # Its warnings about failed logins include the client address.
        "starlette_admin": {"level": "ERROR"},
    },
}
