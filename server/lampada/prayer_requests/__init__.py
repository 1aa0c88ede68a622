"""Prayer requests: POST /requests, mail delivery and retention."""
