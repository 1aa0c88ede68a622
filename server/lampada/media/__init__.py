"""Uploaded images, audio and video: conversion, storage and GET /media."""
